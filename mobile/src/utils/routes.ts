import type {
  Bounds,
  GpxLine,
  LatLng,
  ReportTarget,
  TrailFilter,
} from '@evenway/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Map: undefined;
  Feed: undefined;
  /** `noticeId` is set when a notification opens the tab. */
  Friends: { noticeId: number } | undefined;
  Me: undefined;
};

/** Which trails the map is showing. */
export type TrailSearch =
  | { kind: 'nearby'; origin: LatLng; filter: TrailFilter }
  | { kind: 'place'; origin: LatLng; placeName: string; filter: TrailFilter }
  | { kind: 'area'; bounds: Bounds; filter: TrailFilter };

export type StackParams = {
  SignIn: undefined;
  Email: undefined;
  Code: { email: string };
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  MapList: { search: TrailSearch; bounds: Bounds };
  TrailDetail: { trailId: string };

  /** Follows a trail or records one, whichever the store's walk does. */
  Walk: { savedPinId?: string } | undefined;
  WalkList: undefined;
  SaveRecording: undefined;
  WalkSummary: undefined;
  PastWalk: { walkId: string };
  EditTrail: { trailId: string };
  ImportGpx: undefined;
  SaveImport: { line: GpxLine };

  DropPin: { fromWalk?: boolean };
  EditPin: { pinId: string };
  PinDetail: { pinId: string };

  SharePost: { trailId: string; walkId?: string };
  WriteReview: { trailId: string };
  Reviews: { trailId: string };
  Report: { target: ReportTarget; targetId: string };

  MyTrails: undefined;
  MyWalks: undefined;
  MyPins: undefined;
  SavedTrails: undefined;
  Uploads: undefined;
  Preferences: undefined;
  EditProfile: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is told the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
