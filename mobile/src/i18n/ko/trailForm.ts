export const trailForm = {};
