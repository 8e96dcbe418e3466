import type { ReactElement } from 'react';

import type { Control } from './controlTypes';

export function ControlRow({ control }: { control: Control }): ReactElement {
  switch (control.kind) {
    case 'toggle':
      return (
        <label className="control-row">
          {control.label}
          <input
            type="checkbox"
            role="switch"
            checked={control.isOn}
            onChange={({ target }) => control.onChange(target.checked)}
          />
        </label>
      );
    case 'choice':
      return (
        <label className="control-row">
          {control.label}
          <select value={control.value} onChange={({ target }) => control.onChange(target.value)}>
            {Object.entries(control.options).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
      );
    case 'slider':
      return (
        <label className="control-row">
          {control.label}
          <span className="slider-value">{`${control.value}${control.unit}`}</span>
          <input
            type="range"
            {...control.range}
            value={control.value}
            onChange={({ target }) => control.onChange(target.valueAsNumber)}
          />
        </label>
      );
    case 'actions':
      return (
        <div className="action-row">
          {Object.entries(control.actions).map(([label, runAction]) => (
            <button key={label} onClick={runAction}>
              {label}
            </button>
          ))}
        </div>
      );
  }
}
