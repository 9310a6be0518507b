// index.ts imports global.css, which NativeWind's Metro transformer turns into styles.
declare module '*.css';
