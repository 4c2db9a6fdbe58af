import { NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';

/**
 * Leaves out what needs a navigator on the screens that come before one, such as the age gate.
 * @param {{children: import('react').ReactNode}} props
 */
export const InNavigator = ({ children }) => (useContext(NavigationRouteContext) ? children : null);
