declare module 'moment/locale/it.js';
