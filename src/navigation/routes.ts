import type { InviteDto, RelativeDto } from '@/src/api/generated/client';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
    Home: undefined;
    Relatives: undefined;
    Groups: undefined;
    Settings: undefined;
};

/** The screens that need the user's name and phone number. */
export type ProfileRouteName = 'RelativeEditor' | 'CreateGroup' | 'JoinGroup';

export type StackParamList = {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    MyInfo: { nextRouteName: ProfileRouteName } | undefined;
    RelativeEditor: { relative: RelativeDto } | undefined;
    CreateGroup: undefined;
    JoinGroup: undefined;
    GroupDetail: { groupId: string };
    Invite: { groupId: string; groupName: string; invite: InviteDto };
    DeleteAccount: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> =
    NativeStackScreenProps<StackParamList, RouteName>;

declare global {
    namespace ReactNavigation {
        interface RootParamList extends StackParamList {}
    }
}
