import { createAdapters } from '@/adapters';
import { registerApp } from '@/registerApp';

registerApp(createAdapters());
