export { default as app } from './app.json';
export { default as history } from './history.json';
export { default as purchases } from './purchases.json';
