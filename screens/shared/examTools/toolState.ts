import {
  type CalculatorState,
  INITIAL_CALCULATOR_STATE,
} from '../../../domain/reference/calculator';
import type { ReadingUnit } from '../../../domain/reference/readings';

export type ChartInput = { refrigerantId: string; unit: ReadingUnit; text: string };

/** Held by the tools' parent, so that it outlives a closed sheet or a layout change. */
export type ToolState = { chart: ChartInput; calculator: CalculatorState };

export const INITIAL_TOOL_STATE: ToolState = {
  chart: { refrigerantId: 'R-22', unit: 'fahrenheit', text: '' },
  calculator: INITIAL_CALCULATOR_STATE,
};
