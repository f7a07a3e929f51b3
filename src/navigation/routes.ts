import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarDate } from '../domain/dates';

export type TabRoutes = {
  Today: undefined;
  Calendar: { date?: CalendarDate } | undefined;
  Balances: undefined;
  Messages: undefined;
  Settings: undefined;
};

/** The photos of a job that the viewer pages through. */
export type PhotoGroup = 'office' | 'draft' | 'submitted' | 'rejected';

export type StackRoutes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  JobDetail: { jobId: string };
  CompleteJob: { jobId: string };
  PhotoViewer: { jobId: string; group: PhotoGroup; photoId: string };

  RunMode: { visitId?: string } | undefined;
  DaySummary: undefined;

  PaymentHistory: { customerId: string };

  MessageDetail: { messageId: string };
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
