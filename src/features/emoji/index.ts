export { EmojiButton } from './components/EmojiButton';
export { EmojiPicker } from './components/EmojiPicker';
