import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottleWineIcon, EllipsisIcon, NotebookPenIcon, RouteIcon } from '../components/icons';
import { useIsWide } from '../components/theme';
import { BottleScreen } from '../screens/cellar/BottleScreen';
import { CellarScreen } from '../screens/cellar/CellarScreen';
import { FlightsScreen } from '../screens/flights/FlightsScreen';
import { PlanScreen } from '../screens/flights/PlanScreen';
import { DilutionScreen } from '../screens/more/DilutionScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { UnfinishedNoteOffer } from '../screens/tastings/UnfinishedNoteOffer';
import { TastingScreen } from '../screens/tastings/TastingScreen';
import { TastingsScreen } from '../screens/tastings/TastingsScreen';
import { stackOf } from './stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

// In each stack that links to them, so that Back returns to where the user came from.
const DETAILS = { Bottle: BottleScreen, Tasting: TastingScreen };

const TABS = [
  { title: 'Cellar', Icon: BottleWineIcon, stack: stackOf({ Cellar: CellarScreen, ...DETAILS }) },
  {
    title: 'Tastings',
    Icon: NotebookPenIcon,
    stack: stackOf({ Tastings: TastingsScreen, ...DETAILS }),
  },
  {
    title: 'Flights',
    Icon: RouteIcon,
    stack: stackOf({ Flights: FlightsScreen, Plan: PlanScreen, ...DETAILS }),
  },
  {
    title: 'More',
    Icon: EllipsisIcon,
    stack: stackOf({ More: MoreScreen, Dilution: DilutionScreen }),
  },
];

/** @param {import('./routes').ScreenProps<'Tabs'>} props */
export function Tabs({ navigation }) {
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          tabBarPosition: wide ? 'left' : 'bottom',
          // With the tabs at the side, nothing else keeps a screen off the home bar.
          sceneStyle: { paddingBottom: wide ? bottom : 0 },
        }}
      >
        {TABS.map(({ title, Icon, stack }) => (
          <Tab.Screen
            key={title}
            name={`${title}Tab`}
            component={stack}
            options={{ title, tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> }}
          />
        ))}
      </Tab.Navigator>
      <UnfinishedNoteOffer onContinue={(links) => navigation.navigate('TastingForm', links)} />
    </>
  );
}
