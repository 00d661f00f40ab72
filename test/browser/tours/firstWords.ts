import type { Tour } from '.';

export const firstRun: Tour = async (app, scene) => {
  await app.open();
  await scene('first-run-note');
  await app.tap('Get started');
  await app.enterPin('1234');
  await app.enterPin('4321');
  await scene('first-run-pin');
  await app.enterPin();
  await app.enterPin();
  await app.tap('Continue');
  await scene('first-run-child');
  await app.type('Child’s name', 'Maximiliana Wilhelmina Featherstonehaugh');
  await app.tap('Continue');
  await scene('first-run-lock');
  await app.tap('Finish');
  await app.control('Talk').waitFor();
  await scene('kid-home-long-name');
};

export const talk: Tour = async (app, scene) => {
  await app.open('family=premium');
  await scene('kid-home');
  await app.tap('Talk', 'I', 'want', 'juice');
  await scene('talk');
  await app.tap('Food', 'Page down', 'ice cream', 'chocolate');
  await scene('talk-second-page');
};
