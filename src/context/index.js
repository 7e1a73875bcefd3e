export { default as ProgressProvider, useProgress } from './ProgressProvider';
export { default as ServicesProvider, useServices, useStorageStatus } from './ServicesProvider';
export { default as SettingsProvider, useSettings } from './SettingsProvider';
