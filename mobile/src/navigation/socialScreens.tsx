import { ReportScreen } from '../screens/ReportScreen.tsx';
import { ReviewsScreen } from '../screens/ReviewsScreen.tsx';
import { SharePostScreen } from '../screens/SharePostScreen.tsx';
import { WriteReviewScreen } from '../screens/WriteReviewScreen.tsx';
import { Stack } from './stack.ts';

export const socialScreens = (
  <>
    <Stack.Screen name="SharePost" component={SharePostScreen} />
    <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
    <Stack.Screen name="Reviews" component={ReviewsScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
  </>
);
