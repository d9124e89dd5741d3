import type { ReactNode } from 'react'
import { useStore, type StoreApi } from 'zustand'

type OptionValue = string | number | null

export function Section({
  title,
  children,
}: {
  title: string
  children: ReactNode
}): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  )
}

/** Renders one button for each label in `actions`. */
export function Buttons({
  actions,
}: {
  actions: Record<string, () => unknown>
}): ReactNode {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} onClick={() => void runAction()}>
          {label}
        </button>
      ))}
    </div>
  )
}

/** Turns `serviceDisabled` into "service disabled". */
function formatOption(value: OptionValue): string {
  return String(value ?? 'none').replace(
    /(?<=[a-z])[A-Z]/g,
    (letter) => ` ${letter.toLowerCase()}`
  )
}

interface SelectProps<Value> {
  label: string
  options: readonly Value[]
  value: Value
  onChange: (value: Value) => void
}

export function Select<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select
        value={options.indexOf(value)}
        onChange={({ target }) =>
          onChange(options[target.selectedIndex] as Value)
        }
      >
        {options.map((option, index) => (
          <option key={index} value={index}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </label>
  )
}

/** Binds a control to one field of a fake's state. */
interface FieldProps<State, Field> {
  label: string
  store: StoreApi<State>
  field: Field
}

export function StateSelect<
  Field extends string,
  State extends Record<Field, OptionValue>,
>({
  label,
  store,
  field,
  options,
}: FieldProps<State, Field> & { options: readonly State[Field][] }): ReactNode {
  const state = useStore(store)
  return (
    <Select
      label={label}
      options={options}
      value={state[field]}
      onChange={(value) => store.setState({ ...state, [field]: value })}
    />
  )
}

export function StateCheckbox<
  Field extends string,
  State extends Record<Field, boolean>,
>({ label, store, field }: FieldProps<State, Field>): ReactNode {
  const state = useStore(store)
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={state[field]}
        onChange={({ target }) =>
          store.setState({ ...state, [field]: target.checked })
        }
      />
    </label>
  )
}
