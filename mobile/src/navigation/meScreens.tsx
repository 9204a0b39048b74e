export const meScreens = <></>;
