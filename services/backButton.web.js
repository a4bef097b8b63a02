// A browser has no back button for the app to take, and React Native's logs an error there.

export const onBackButton = () => undefined;
