export { TakesScreen as default } from '../../../features/takes/TakesScreen';
