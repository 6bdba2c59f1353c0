import './browser.css';

import { registerApp } from '@/registerApp';

import { createDevServices } from './createDevServices';

registerApp(createDevServices());
