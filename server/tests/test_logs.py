from keepsight.logs import format_exception


def test_exception_is_logged_without_the_lines_that_quote_values():
    error = ValueError("duplicate key\nDETAIL: (email)=(parent@example.com)")

    assert format_exception((ValueError, error, None)) == "ValueError: duplicate key"
