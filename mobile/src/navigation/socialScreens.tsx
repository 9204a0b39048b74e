export const socialScreens = <></>;
