export { MoreAppsScreen as default } from '../features/moreApps/MoreAppsScreen';
