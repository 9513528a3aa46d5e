import { CreateGroupScreen } from '@/src/screens/groups/CreateGroupScreen';
import { GroupDetailScreen } from '@/src/screens/groups/GroupDetailScreen';
import { GroupsScreen } from '@/src/screens/groups/GroupsScreen';
import { InviteScreen } from '@/src/screens/groups/InviteScreen';
import { JoinGroupScreen } from '@/src/screens/groups/JoinGroupScreen';
import { HomeScreen } from '@/src/screens/home/HomeScreen';
import { RelativeEditorScreen } from '@/src/screens/relatives/RelativeEditorScreen';
import { RelativesScreen } from '@/src/screens/relatives/RelativesScreen';
import { DeleteAccountScreen } from '@/src/screens/settings/DeleteAccountScreen';
import { MyInfoScreen } from '@/src/screens/settings/MyInfoScreen';
import { SettingsScreen } from '@/src/screens/settings/SettingsScreen';
import { useServices } from '@/src/services/services';
import { useColors, useIsDarkMode } from '@/src/styles/theme';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps, StackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactElement {
    const { pushGateway } = useServices();

    // The app resumes on its last screen, and only Home shows Confirm.
    useEffect(
        () =>
            pushGateway.onTap(() =>
                navigation.popTo('Tabs', { screen: 'Home' }),
            ),
        [navigation, pushGateway],
    );

    return (
        <Tab.Navigator
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
        >
            <Tab.Screen name='Home' component={HomeScreen} />
            <Tab.Screen name='Relatives' component={RelativesScreen} />
            <Tab.Screen name='Groups' component={GroupsScreen} />
            <Tab.Screen name='Settings' component={SettingsScreen} />
        </Tab.Navigator>
    );
}

export function SignedInNavigator(): ReactElement {
    const { background } = useColors();
    const navigationTheme = {
        ...DefaultTheme,
        dark: useIsDarkMode(),
        colors: { ...DefaultTheme.colors, background },
    };

    return (
        <NavigationContainer theme={navigationTheme}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name='Tabs' component={TabNavigator} />
                <Stack.Screen name='MyInfo' component={MyInfoScreen} />
                <Stack.Screen
                    name='RelativeEditor'
                    component={RelativeEditorScreen}
                />
                <Stack.Screen
                    name='CreateGroup'
                    component={CreateGroupScreen}
                />
                <Stack.Screen name='JoinGroup' component={JoinGroupScreen} />
                <Stack.Screen
                    name='GroupDetail'
                    component={GroupDetailScreen}
                />
                <Stack.Screen name='Invite' component={InviteScreen} />
                <Stack.Screen
                    name='DeleteAccount'
                    component={DeleteAccountScreen}
                />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
