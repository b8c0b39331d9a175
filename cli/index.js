#!/usr/bin/env node
import { Argument, Command, Option } from 'commander';

// Each command loads only its own code, so reading a card does not start a database.
const lazily =
  (file, name) =>
  async (...args) =>
    (await import(file))[name](...args);

const program = new Command('transit-card').description(
  'Transit Card Balance: the demo, the server and the card reader',
);

program
  .command('demo')
  .description('run the sandbox server and the app preview')
  .action(lazily('./serve.js', 'demo'));

program
  .command('serve')
  .description('run the server; its settings come from the environment')
  .option('--sandbox', 'use simulated providers, so that no real money moves')
  .action(lazily('./serve.js', 'serve'));

program
  .command('card')
  .description('read a card image through the real reader')
  .argument('<file>', 'a card image, or a Metrodroid export, in JSON')
  .option('--json', 'print JSON in place of a table')
  .addOption(new Option('--csv', 'print a statement in CSV').conflicts('json'))
  .option('--month <YYYY-MM>', 'limit the statement to one month')
  .addOption(
    new Option('--language <code>', "the statement's language").choices([
      'en',
      'ko',
    ]),
  )
  .option('--stops <pack>', 'name bus stops from a pack that `stops` built')
  .action(lazily('./card.js', 'printCard'));

program
  .command('stops')
  .description("build the bus stop names from each region's table")
  .argument('<tables...>', 'region=FILE, such as seoul=stops.csv')
  .requiredOption('--out <pack>', 'the file to write')
  .action(lazily('./stops.js', 'buildStops'));

const operator = program
  .command('operator')
  .description('deal with money that the server could not settle')
  .option('--sandbox', "open a sandbox server's database");

operator
  .command('cases')
  .description('list the open cases')
  .action(lazily('./operator.js', 'printCases'));

operator
  .command('resolve')
  .description('settle one case, and record who did and why')
  .argument('<id>', "the case's id")
  .addArgument(new Argument('<outcome>').choices(['loaded', 'refunded']))
  .requiredOption('--by <name>', 'who decided')
  .requiredOption('--note <text>', 'the evidence')
  .action(lazily('./operator.js', 'resolve'));

operator
  .command('record')
  .description('list the resolutions made so far')
  .action(lazily('./operator.js', 'printRecord'));

await program.parseAsync().catch(error => {
  program.error(error.message || String(error.code));
});
