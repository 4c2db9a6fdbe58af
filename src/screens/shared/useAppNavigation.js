import { useNavigation } from '@react-navigation/native';

/** @type {() => import('../../navigation/routes').Navigation} */
export const useAppNavigation = useNavigation;
