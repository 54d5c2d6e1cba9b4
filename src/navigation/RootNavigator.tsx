import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import {
  AttributionsScreen,
  ChangeEmailScreen,
  ContactDetailsScreen,
  HelpScreen,
  PrivacyScreen,
  SignInScreen,
} from '../features/account';
import {
  AlertDetailScreen,
  AlertsScreen,
  LineAlertsScreen,
} from '../features/alerts';
import { BikeBookingScreen } from '../features/bikes';
import { GuidanceScreen } from '../features/guidance';
import { LineScreen } from '../features/lines';
import { OnboardingScreen } from '../features/onboarding';
import { AddFavouritePlaceScreen } from '../features/places';
import { ItineraryDetailScreen } from '../features/planner';
import { StopTimetableScreen } from '../features/stops';
import {
  BuyTicketsScreen,
  ExpiredTicketsScreen,
  PurchaseHistoryScreen,
  TicketValidationScreen,
} from '../features/tickets';
import { useStatusBarStyle } from '../hooks/useStatusBarStyle';
import { useSettingsStore } from '../store/settings';
import type { RootStackParamList } from '../types/navigation';
import { FeatureEffects } from './FeatureEffects';
import { HomeTabs } from './HomeTabs';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** With `getComponent`, a screen's modules are evaluated when it first opens. */
export function RootNavigator({
  shouldOpenInitialUrl,
}: {
  shouldOpenInitialUrl: boolean;
}): ReactElement {
  const hasCompletedOnboarding = useSettingsStore(
    settings => settings.hasCompletedOnboarding,
  );
  const [isReady, setIsReady] = useState(false);
  const statusBarStyle = useStatusBarStyle();

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
      documentTitle={{ enabled: false }}
    >
      {isReady && hasCompletedOnboarding && (
        <FeatureEffects shouldOpenInitialUrl={shouldOpenInitialUrl} />
      )}
      <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Home" getComponent={() => HomeTabs} />
            <Stack.Screen
              name="ItineraryDetail"
              getComponent={() => ItineraryDetailScreen}
            />
            <Stack.Screen
              name="StopTimetable"
              getComponent={() => StopTimetableScreen}
            />
            <Stack.Screen name="Line" getComponent={() => LineScreen} />
            <Stack.Screen
              name="BikeBooking"
              getComponent={() => BikeBookingScreen}
            />
            <Stack.Screen
              name="ExpiredTickets"
              getComponent={() => ExpiredTicketsScreen}
            />
            <Stack.Screen
              name="PurchaseHistory"
              getComponent={() => PurchaseHistoryScreen}
            />
            <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
            <Stack.Screen
              name="LineAlerts"
              getComponent={() => LineAlertsScreen}
            />
            <Stack.Screen
              name="AlertDetail"
              getComponent={() => AlertDetailScreen}
            />
            <Stack.Screen
              name="ContactDetails"
              getComponent={() => ContactDetailsScreen}
            />
            <Stack.Screen
              name="ChangeEmail"
              getComponent={() => ChangeEmailScreen}
            />
            <Stack.Screen name="Help" getComponent={() => HelpScreen} />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
            <Stack.Screen
              name="Attributions"
              getComponent={() => AttributionsScreen}
            />
            {/* Cards and not native modals, which would cover the toasts on iOS. */}
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
              <Stack.Screen
                name="Guidance"
                getComponent={() => GuidanceScreen}
              />
              <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
              <Stack.Screen
                name="BuyTickets"
                getComponent={() => BuyTicketsScreen}
              />
              <Stack.Screen
                name="TicketValidation"
                getComponent={() => TicketValidationScreen}
              />
              <Stack.Screen
                name="AddFavouritePlace"
                getComponent={() => AddFavouritePlaceScreen}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            getComponent={() => OnboardingScreen}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
