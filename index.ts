import { registerApp } from '@/registerApp';
import { createServices } from '@/services/createServices';

registerApp(createServices());
