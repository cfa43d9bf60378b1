/** Identifies the widget in the app config, the adapters and the Siri intents. */
export const WIDGET_NAME = 'RoutineWidget';
