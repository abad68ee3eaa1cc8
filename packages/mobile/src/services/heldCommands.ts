// The state commands that screens hold on the map page. Of each type, the
// latest held command applies; releasing it restores the one held before.
import type { StateCommand } from '@throughline/shared';
import type { Unsubscribe } from './platform';

type CommandType = StateCommand['type'];
export type CommandOfType<Type extends CommandType> = Extract<
  StateCommand,
  { type: Type }
>;

/** The page's initial state, in the order in which commands are sent. */
const DEFAULT_COMMANDS: { [Type in CommandType]: CommandOfType<Type> } = {
  setAppearance: {
    type: 'setAppearance',
    colorScheme: 'light',
    isMotionReduced: false,
  },
  setInsets: {
    type: 'setInsets',
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
  },
  setPositionWatch: { type: 'setPositionWatch', isEnabled: false },
  setCategoryFilter: { type: 'setCategoryFilter', category: null },
  setResultMarkers: { type: 'setResultMarkers', places: [] },
  setPin: { type: 'setPin', place: null },
  setRoutes: { type: 'setRoutes', routes: [] },
  setSelectedRoute: { type: 'setSelectedRoute', routeId: null },
  setDriveProgress: { type: 'setDriveProgress', progress: null },
  setCameraMode: { type: 'setCameraMode', mode: 'browse' },
};
const COMMAND_TYPES = Object.keys(DEFAULT_COMMANDS) as CommandType[];

export class HeldCommands {
  private holds: { command: StateCommand }[] = [];
  private sentCommands: Partial<Record<CommandType, StateCommand>> = {};

  hold(command: StateCommand): Unsubscribe {
    const hold = { command };
    this.holds.unshift(hold);
    return () => {
      this.holds = this.holds.filter(other => other !== hold);
    };
  }

  getCurrent<Type extends CommandType>(type: Type): CommandOfType<Type> {
    const hold = this.holds.find(({ command }) => command.type === type);
    return (hold?.command ?? DEFAULT_COMMANDS[type]) as CommandOfType<Type>;
  }

  /** Returns the commands that changed since the previous call. */
  takeChanged(): StateCommand[] {
    const changedCommands = COMMAND_TYPES.map((type): StateCommand =>
      this.getCurrent(type)
    ).filter(command => command !== this.sentCommands[command.type]);
    for (const command of changedCommands)
      this.sentCommands[command.type] = command;
    return changedCommands;
  }

  /** Makes the next `takeChanged` return every command, for a new page. */
  markAllChanged(): void {
    this.sentCommands = {};
  }
}
