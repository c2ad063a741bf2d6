import type {BookRow} from './tables';

// Model-compiled. A test verifies the checksums; the records were not compared with a bibliographic source.
// prettier-ignore
const STARTER_RECORDS: [isbn13: string, title: string, author: string, publisher: string][] = [
  ['9780060254926', 'Where the Wild Things Are', 'Maurice Sendak', 'HarperCollins'],
  ['9780060850524', 'Brave New World', 'Aldous Huxley', 'Harper Perennial'],
  ['9780061120084', 'To Kill a Mockingbird', 'Harper Lee', 'Harper Perennial'],
  ['9780062316097', 'Sapiens: A Brief History of Humankind', 'Yuval Noah Harari', 'Harper'],
  ['9780064400558', "Charlotte's Web", 'E. B. White', 'HarperCollins'],
  ['9780131103627', 'The C Programming Language', 'Brian W. Kernighan, Dennis M. Ritchie', 'Prentice Hall'],
  ['9780132350884', 'Clean Code', 'Robert C. Martin', 'Prentice Hall'],
  ['9780141439471', 'Frankenstein', 'Mary Shelley', 'Penguin Classics'],
  ['9780141439518', 'Pride and Prejudice', 'Jane Austen', 'Penguin Classics'],
  ['9780141441146', 'Jane Eyre', 'Charlotte Brontë', 'Penguin Classics'],
  ['9780156012195', 'The Little Prince', 'Antoine de Saint-Exupéry', 'Harcourt'],
  ['9780201616224', 'The Pragmatic Programmer', 'Andrew Hunt, David Thomas', 'Addison-Wesley'],
  ['9780201633610', 'Design Patterns', 'Erich Gamma, Richard Helm, Ralph Johnson, John Vlissides', 'Addison-Wesley'],
  ['9780201835953', 'The Mythical Man-Month', 'Frederick P. Brooks Jr.', 'Addison-Wesley'],
  ['9780262033848', 'Introduction to Algorithms', 'Thomas H. Cormen, Charles E. Leiserson, Ronald L. Rivest, Clifford Stein', 'MIT Press'],
  ['9780262510875', 'Structure and Interpretation of Computer Programs', 'Harold Abelson, Gerald Jay Sussman', 'MIT Press'],
  ['9780307887894', 'The Lean Startup', 'Eric Ries', 'Crown Business'],
  ['9780316769488', 'The Catcher in the Rye', 'J. D. Salinger', 'Little, Brown and Company'],
  ['9780374533557', 'Thinking, Fast and Slow', 'Daniel Kahneman', 'Farrar, Straus and Giroux'],
  ['9780385474542', 'Things Fall Apart', 'Chinua Achebe', 'Anchor Books'],
  ['9780399226908', 'The Very Hungry Caterpillar', 'Eric Carle', 'Philomel Books'],
  ['9780439023481', 'The Hunger Games', 'Suzanne Collins', 'Scholastic Press'],
  ['9780441172719', 'Dune', 'Frank Herbert', 'Ace'],
  ['9780451524935', '1984', 'George Orwell', 'Signet Classics'],
  ['9780451526342', 'Animal Farm', 'George Orwell', 'Signet Classics'],
  ['9780465050659', 'The Design of Everyday Things', 'Don Norman', 'Basic Books'],
  ['9780547928227', 'The Hobbit', 'J. R. R. Tolkien', 'Houghton Mifflin Harcourt'],
  ['9780553380163', 'A Brief History of Time', 'Stephen Hawking', 'Bantam'],
  ['9780590353427', "Harry Potter and the Sorcerer's Stone", 'J. K. Rowling', 'Scholastic'],
  ['9780684801223', 'The Old Man and the Sea', 'Ernest Hemingway', 'Scribner'],
  ['9780735211292', 'Atomic Habits', 'James Clear', 'Avery'],
  ['9780743273565', 'The Great Gatsby', 'F. Scott Fitzgerald', 'Scribner'],
  ['9780747532699', "Harry Potter and the Philosopher's Stone", 'J. K. Rowling', 'Bloomsbury'],
  ['9781449373320', 'Designing Data-Intensive Applications', 'Martin Kleppmann', "O'Reilly Media"],
  ['9784101006055', '人間失格', '太宰治', '新潮社'],
  ['9784101010014', '吾輩は猫である', '夏目漱石', '新潮社'],
  ['9784101010137', 'こころ', '夏目漱石', '新潮社'],
  ['9784478025819', '嫌われる勇気', '岸見一郎, 古賀史健', 'ダイヤモンド社'],
  ['9784834000825', 'ぐりとぐら', '中川李枝子', '福音館書店'],
  ['9784873115658', 'リーダブルコード', 'Dustin Boswell, Trevor Foucher', 'オライリー・ジャパン'],
];

/** Keyed by ISBN-13. A row of the books table with the same key takes precedence. */
export const starterBooks: ReadonlyMap<string, BookRow> = new Map(
  STARTER_RECORDS.map(([isbn13, title, author, publisher]) => [
    isbn13,
    {isbn13, title, author, publisher},
  ]),
);
