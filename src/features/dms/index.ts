export { NewDmButton } from './components/NewDmButton';
export { NoBuddies } from './components/NoBuddies';
export { useOpenDm } from './hooks/useOpenDm';
export { NewDmScreen } from './screens/NewDmScreen/NewDmScreen';
