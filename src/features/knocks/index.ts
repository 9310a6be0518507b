export { KnockBanner } from './components/KnockBanner';
export { KnockControls } from './components/KnockControls';
export { Knocks, KnocksProvider } from './services/Knocks';
