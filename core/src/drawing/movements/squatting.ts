import { holdAtChest, placeHip } from '../poses';

export const BAR_ON_BACK = holdAtChest(-8, 3, 38, [-0.5, -1, 0.2]);
export const BAR_ON_SHOULDERS = holdAtChest(9, 5, 29, [1, 0.1, 0]);
export const SQUAT_TOP = placeHip(3, 91.6, 7);
export const SQUAT_BOTTOM = placeHip(-21, 43, 39);
export const UPRIGHT_SQUAT_BOTTOM = placeHip(-20, 41, 22);
export const HANDS_ON_HIPS = holdAtChest(3, -40, 18, [-1, 0, 1]);
