import { testServerOnly } from './testOwnership';

testServerOnly('operatorUpdates');
