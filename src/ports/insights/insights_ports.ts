export type InsightsPorts = object
