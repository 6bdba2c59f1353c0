export { WhatChangedScreen as default } from '@/features/today/components/WhatChangedScreen';
