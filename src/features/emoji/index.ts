export { EmojiButton } from './components/EmojiButton';
export { EmojiPicker } from './components/EmojiPicker';
export { usePickEmoji } from './hooks/usePickEmoji';
