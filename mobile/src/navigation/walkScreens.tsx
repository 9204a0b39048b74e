export const walkScreens = <></>;
