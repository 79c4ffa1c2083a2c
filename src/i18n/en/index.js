export { default as auth } from './auth.json';
export { default as common } from './common.json';
export { default as dates } from './dates.json';
export { default as errors } from './errors.json';
export { default as events } from './events.json';
export { default as home } from './home.json';
export { default as modules } from './modules.json';
export { default as profile } from './profile.json';
