import type { Simulation } from '../simulation';

/** Puts a new simulation in its initial state, before the app starts. */
export type Scenario = (simulation: Simulation) => void | Promise<void>;
