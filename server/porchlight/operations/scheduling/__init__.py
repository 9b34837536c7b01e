"""What a customer can do through a link: book, move and cancel."""
