#!/usr/bin/env node
import { Argument, Command, InvalidArgumentError, Option } from 'commander';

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
  .description("look after customers' money; takes the server's settings")
  .option('--sandbox', "open a sandbox server's database")
  .option('--json', 'print JSON in place of a table');

const checked = (pattern, complaint) => text => {
  if (!pattern.test(text)) {
    throw new InvalidArgumentError(complaint);
  }
  return text;
};
const pageNumber = text =>
  Number(checked(/^[1-9]\d{0,8}$/, 'Pages count from 1.')(text));
const notBlank = checked(
  /\S/,
  'It is kept on the record, so it cannot be blank.',
);

operator
  .command('find')
  .description("print one customer's payments, loads and refunds")
  .argument(
    '<text...>',
    "a phone number, a card number, a receipt's reference or an id",
  )
  .action(lazily('./operator.js', 'printCustomers'));

operator
  .command('cases')
  .description('list the money that the server could not settle, oldest first')
  .option('--page <number>', 'which page', pageNumber, 1)
  .action(lazily('./operator.js', 'printCases'));

operator
  .command('resolve')
  .description('settle one case, and record who did and why')
  .argument('<id>', "the case's id")
  .addArgument(
    new Argument('<outcome>').choices(['loaded', 'refunded', 'not-charged']),
  )
  .addOption(
    new Option(
      '--route <route>',
      'refund as reward cash, or record that you repaid it',
    ).choices(['reward-cash', 'outside']),
  )
  .requiredOption('--by <name>', 'who decided', notBlank)
  .requiredOption('--note <text>', 'the evidence', notBlank)
  .action(lazily('./operator.js', 'resolve'));

operator
  .command('record')
  .description('list the resolutions made, newest first')
  .option('--page <number>', 'which page', pageNumber, 1)
  .action(lazily('./operator.js', 'printRecord'));

operator
  .command('report')
  .description("a day's totals, and each difference from the gateway's books")
  .option('--day [date]', 'a day in Seoul, such as 2027-03-02; otherwise today')
  .action(lazily('./operator.js', 'printReport'));

operator
  .command('status')
  .description('exit 1 on stuck money, a failing provider or a backlog')
  .action(lazily('./operator.js', 'printStatus'));

await program.parseAsync().catch(error => {
  program.error(error.message || String(error.code));
});
