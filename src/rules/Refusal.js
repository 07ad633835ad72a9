/** A request that the app's rules turn down. Its message is written for the user. */
export default class Refusal extends Error {
  name = 'Refusal';
}
