/** How to start one of the server's other entry points, which differs between build and source. */
export interface Program {
  modulePath: string;
  execArgv: string[];
}
