export { useLiveUpdates } from './live/use-live-updates';
