import { registerApp } from '@/registerApp';
import { createProductionServices } from '@/services/createProductionServices';

registerApp(createProductionServices());
