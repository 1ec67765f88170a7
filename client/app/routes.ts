import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParams = {
  Today: undefined;
  Schedule:
    { date?: string; view?: 'day' | 'week'; technicianId?: string; visitId?: string } | undefined;
  Customers: { id?: string } | undefined;
  Reports: undefined;
  Catalogs: { list?: string } | undefined;
  Team: { id?: string; list?: string } | undefined;
  Settings: undefined;
  More: undefined;
};

export interface VisitFormParams {
  visitId?: string;
  scope?: 'following';
  sourceId?: string;
  as?: 'duplicate' | 'followUp' | 'rebook';
  customerId?: string;
  siteId?: string;
  technicianId?: string;
  date?: string;
  startAt?: string;
  durationMin?: number;
  serviceType?: string;
}

export type StackParams = {
  SignIn: undefined;
  SignUp: undefined;
  Join: { code?: string; email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Customer: { id: string };
  CustomerForm: { id?: string } | undefined;
  Member: { id: string };
  WorkingHours: { memberId: string };
  TimeOffForm: { memberId?: string; date?: string } | undefined;
  Visit: { id: string };
  VisitForm: VisitFormParams | undefined;
  FindTime: { customerId?: string; technicianId?: string; date?: string } | undefined;
  MoveVisits:
    | { technicianId?: string; from?: string; to?: string; visitIds?: string[]; step?: 'review' }
    | undefined;
  Attention: undefined;
  Plan: undefined;
  /** Behind the plan gate; otherwise it is a tab. */
  Settings: undefined;
};

export type ScreenName = Exclude<keyof StackParams, 'Tabs'> | keyof TabParams;

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<StackParams>
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types `useNavigation` through this global. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
