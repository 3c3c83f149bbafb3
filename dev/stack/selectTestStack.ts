// Import this module first: stackConfig.ts reads the variable when it loads.
process.env.EXPO_PUBLIC_STACK = 'test';
