import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

/**
 * Returns a function that removes the calling screen, if it is still open.
 * `navigation.goBack` pops the top screen, which after a slow call may be another.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const route = useRoute();
  return () => {
    const state = navigation.getState();
    if (state?.routes.some(({ key }) => key === route.key)) {
      navigation.dispatch({ ...CommonActions.goBack(), target: state.key });
    }
  };
}
