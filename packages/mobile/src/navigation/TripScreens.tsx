// Shows the Navigation screen for as long as a drive runs, and the resume prompt.
import {
  CommonActions,
  type NavigationHelpers,
  type ParamListBase,
} from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ResumePrompt } from '../components/drive/ResumePrompt';
import { useTripState } from '../context/TripContext';

interface TripScreensProps extends PropsWithChildren {
  navigation: NavigationHelpers<ParamListBase>;
  isResumePromptHidden: boolean;
}

/** The layout of the overlay navigator; its screens are the children. */
export function TripScreens({
  navigation,
  isResumePromptHidden,
  children,
}: TripScreensProps): ReactNode {
  const session = useTripState(state => state.session);

  const showScreens = useEffectEvent(() => {
    const isNavigationShown = navigation
      .getState()
      .routes.some(({ name }) => name === 'Navigation');
    if (!session && !isNavigationShown) return;
    const routes = session
      ? [{ name: 'Map' }, { name: 'Navigation' }]
      : [{ name: 'Map' }];
    navigation.dispatch(
      CommonActions.reset({ index: routes.length - 1, routes })
    );
  });
  useEffect(() => showScreens(), [session]);

  return (
    <>
      {children}
      {!isResumePromptHidden && <ResumePrompt />}
    </>
  );
}
