export { NotificationsHost } from './components/NotificationsHost';
export { NotificationsRow } from './components/NotificationsRow';
export { useReportOnScreen } from './hooks/useReportOnScreen';
export { NotificationsScreen } from './screens/NotificationsScreen/NotificationsScreen';
export { Notifications, NotificationsProvider } from './services/Notifications';
