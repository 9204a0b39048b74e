export const pinScreens = <></>;
