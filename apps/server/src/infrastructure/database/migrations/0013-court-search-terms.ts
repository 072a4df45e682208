export const courtSearchTermsSql = `
  -- One row for each lexeme of courts.search_terms. A B-tree scan stops at its limit, whereas a GIN scan first reads
  -- every entry of a prefix.
  create table court_search_terms (
    term text collate "C" not null,
    court_id uuid not null references courts,
    primary key (term, court_id)
  );

  create function copy_court_search_terms() returns trigger language plpgsql as $$
  begin
    if tg_op = 'UPDATE' then
      delete from court_search_terms where term = any(tsvector_to_array(old.search_terms)) and court_id = old.id;
    end if;
    insert into court_search_terms select unnest(tsvector_to_array(new.search_terms)), new.id;
    return null;
  end $$;

  -- Creating the trigger blocks writes to courts until the commit, so the copy below misses no row.
  create trigger courts_copy_search_terms after insert or update of search_terms on courts
    for each row execute function copy_court_search_terms();
  insert into court_search_terms select unnest(tsvector_to_array(search_terms)) as term, id from courts order by term, id;
  analyze court_search_terms;

  drop index courts_search_terms_index;
`;
