import { getCachedUser } from '@/src/features/user/user-cache';
import { useNavigation } from '@react-navigation/native';
import type { ProfileRouteName } from './routes';

/** Returns a function that opens a screen, through My info if that is empty. */
export function useProfileNavigation(): (routeName: ProfileRouteName) => void {
    const navigation = useNavigation();
    return (routeName) => {
        if (getCachedUser()?.phone) {
            navigation.navigate(routeName);
        } else {
            navigation.navigate('MyInfo', { nextRouteName: routeName });
        }
    };
}
