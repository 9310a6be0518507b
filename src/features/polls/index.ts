export { PollCard } from './components/PollCard';
export { PollComposerScreen } from './screens/PollComposerScreen/PollComposerScreen';
