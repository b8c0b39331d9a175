// Where the drawn card lies, from the middle of the drawing.
export const HELD = { x: 26, y: 0, angle: -6 };
export const AWAY = { x: 66, y: 12, angle: 12 };
