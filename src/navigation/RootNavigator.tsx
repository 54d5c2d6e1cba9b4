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
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen
              name="ItineraryDetail"
              component={ItineraryDetailScreen}
            />
            <Stack.Screen
              name="StopTimetable"
              component={StopTimetableScreen}
            />
            <Stack.Screen name="Line" component={LineScreen} />
            <Stack.Screen name="BikeBooking" component={BikeBookingScreen} />
            <Stack.Screen
              name="ExpiredTickets"
              component={ExpiredTicketsScreen}
            />
            <Stack.Screen
              name="PurchaseHistory"
              component={PurchaseHistoryScreen}
            />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="LineAlerts" component={LineAlertsScreen} />
            <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
            <Stack.Screen
              name="ContactDetails"
              component={ContactDetailsScreen}
            />
            <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Attributions" component={AttributionsScreen} />
            {/* Cards and not native modals, which would cover the toasts on iOS. */}
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
              <Stack.Screen name="Guidance" component={GuidanceScreen} />
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="BuyTickets" component={BuyTicketsScreen} />
              <Stack.Screen
                name="TicketValidation"
                component={TicketValidationScreen}
              />
              <Stack.Screen
                name="AddFavouritePlace"
                component={AddFavouritePlaceScreen}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
