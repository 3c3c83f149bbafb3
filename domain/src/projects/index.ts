export * from './contracts';
export * from './filterProjects';
export * from './project';
